import {type ReactElement, useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {IconButton, Touchable} from '../../../components';
import {PageThumbnail} from '../PageThumbnail';
import type {NamedPage} from '../useCaptureSession';

const SLOT_WIDTH = 62;

interface PageStripProps {
  pages: NamedPage[];
  selectedIndex: number;
  onSelect(pageIndex: number): void;
  onMove(offset: number): void;
}

/** The pages of a document, with buttons that move the selected one. */
export function PageStrip({pages, selectedIndex, onSelect, onMove}: PageStripProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = Math.max(0, (selectedIndex - 1) * SLOT_WIDTH);
  useEffect(() => {
    scrollRef.current?.scrollTo({x: scrollOffset, animated: false});
  }, [scrollOffset]);

  return (
    <View style={styles.row}>
      <IconButton
        icon="arrow-collapse-left"
        label="Move page earlier"
        isDisabled={selectedIndex === 0}
        onPress={() => onMove(-1)}
      />
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
        onContentSizeChange={() => scrollRef.current?.scrollTo({x: scrollOffset, animated: false})}>
        {pages.map((page, index) => (
          <Touchable
            key={page.id}
            role="tab"
            aria-label={page.name}
            aria-selected={index === selectedIndex}
            onPress={() => onSelect(index)}
            style={styles.slot}>
            <PageThumbnail
              page={page}
              badgeNumber={index + 1}
              isSelected={index === selectedIndex}
            />
          </Touchable>
        ))}
      </ScrollView>
      <IconButton
        icon="arrow-collapse-right"
        label="Move page later"
        isDisabled={selectedIndex === pages.length - 1}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  strip: {flexGrow: 1, justifyContent: 'center'},
  slot: {width: SLOT_WIDTH, alignItems: 'center', paddingVertical: 8},
});
