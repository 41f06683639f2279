import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

const textFontUrls = import.meta.glob<string>('../../src/assets/fonts/*.ttf', {
  query: '?url',
  import: 'default',
  eager: true,
});

/** As on a phone, a font's family name is its file name. */
async function loadFont([path, url]: [string, string]): Promise<void> {
  const familyName = path.replace(/^.*\/|\.ttf$/g, '');
  document.fonts.add(await new FontFace(familyName, `url(${url})`).load());
}

await Promise.all([
  ...Object.entries({...textFontUrls, MaterialDesignIcons: iconFontUrl}).map(loadFont),
  LoadSkiaWeb({locateFile: () => canvasKitUrl}),
]);
// Skia's modules read CanvasKit when they are imported.
const {startPreview} = await import('./startPreview');
startPreview();
