import {type ReactElement, useCallback, useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Touchable} from '../../../components';
import {PageThumbnail} from '../PageThumbnail';
import type {NamedPage} from '../useCaptureSession';
import {ToolButton} from './ToolRow';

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
  const scrollToSelection = useCallback(() => {
    scrollRef.current?.scrollTo({x: scrollOffset, animated: false});
  }, [scrollOffset]);
  useEffect(scrollToSelection, [scrollToSelection]);

  return (
    <View style={styles.row}>
      <ToolButton
        icon="arrow-left-top"
        label="Move left"
        isDisabled={selectedIndex === 0}
        onPress={() => onMove(-1)}
      />
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        style={styles.scroller}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
        onLayout={scrollToSelection}
        onContentSizeChange={scrollToSelection}>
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
      <ToolButton
        icon="arrow-right-top"
        label="Move right"
        isDisabled={selectedIndex === pages.length - 1}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  scroller: {flex: 1, marginHorizontal: 4},
  strip: {flexGrow: 1, justifyContent: 'center'},
  slot: {width: SLOT_WIDTH, alignItems: 'center', paddingVertical: 8},
});
