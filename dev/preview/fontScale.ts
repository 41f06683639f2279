import {Dimensions} from 'react-native';
import {getNativeProp} from './nativeProps';

/** The elements that react-native-web renders for `Text` and `TextInput`. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

function getScaleLimit(element: Element): number {
  if (getNativeProp(element, 'allowFontScaling') === false) {
    return 1;
  }
  return Number(getNativeProp(element, 'maxFontSizeMultiplier')) || Infinity;
}

/**
 * Emulates the system's text size setting, which react-native-web lacks, and returns its setter.
 * Call it before the first render, so that its `Dimensions` listener runs first.
 */
export function emulateFontScale(): (fontScale: number) => void {
  let fontScale = 1;
  // An animation overrides inline styles without changing them, so React's updates are unaffected.
  let styleOverrides: Animation[] = [];

  function scaleTexts(): void {
    styleOverrides.forEach(override => override.cancel());
    const elements = fontScale === 1 ? [] : [...document.querySelectorAll(TEXT_SELECTOR)];
    const keyframes = elements.map(element => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      const scale = Math.min(fontScale, getScaleLimit(element));
      return {
        fontSize: `${parseFloat(fontSize) * scale}px`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
      };
    });
    styleOverrides = elements.map((element, index) =>
      element.animate(keyframes[index]!, {fill: 'forwards'}),
    );
  }

  Dimensions.addEventListener('change', ({window}) => {
    window.fontScale = fontScale;
  });
  new MutationObserver(scaleTexts).observe(document.body, {childList: true, subtree: true});

  return value => {
    if (value !== fontScale) {
      fontScale = value;
      scaleTexts();
      window.visualViewport?.dispatchEvent(new Event('resize'));
    }
  };
}
