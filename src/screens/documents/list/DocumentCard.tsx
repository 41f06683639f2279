import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {makeStyles, RADIUS} from '../../../theme';
import {DocumentBadges} from './DocumentBadges';
import {formatTotal, getDocumentSubtitle, getDocumentTitle} from './documentText';
import {DocumentThumbnail} from './DocumentThumbnail';
import {type DocumentRowProps, DocumentTouchable} from './DocumentTouchable';

interface DocumentCardProps extends DocumentRowProps {
  isFirst: boolean;
  isLast: boolean;
  hasYear: boolean;
}

function DocumentCardView({
  isFirst,
  isLast,
  hasYear,
  ...rowProps
}: DocumentCardProps): ReactElement {
  const styles = useStyles();
  const {document} = rowProps;
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? 2 : 1;
  const title = (
    <AppText variant="bodyStrong" numberOfLines={lineCount} style={!isLargeText && styles.title}>
      {getDocumentTitle(document)}
    </AppText>
  );
  const total = (
    <AppText variant="bodyStrong" isTabular>
      {formatTotal(document)}
    </AppText>
  );
  const subtitle = (
    <AppText
      variant="caption"
      color="textSecondary"
      numberOfLines={lineCount}
      style={!isLargeText && styles.subtitle}>
      {getDocumentSubtitle(document, hasYear)}
    </AppText>
  );
  const badges = <DocumentBadges document={document} layout="card" />;
  return (
    <DocumentTouchable
      {...rowProps}
      style={[styles.card, isFirst ? styles.first : styles.divided, isLast && styles.last]}>
      {!isLargeText && <DocumentThumbnail document={document} />}
      <View style={styles.body}>
        {isLargeText ? (
          <>
            {title}
            <View style={[styles.line, styles.spread]}>
              {total}
              {badges}
            </View>
            {subtitle}
          </>
        ) : (
          <>
            <View style={styles.line}>
              {title}
              {total}
            </View>
            <View style={styles.line}>
              {subtitle}
              {badges}
            </View>
          </>
        )}
      </View>
    </DocumentTouchable>
  );
}

export const DocumentCard = memo(DocumentCardView);

const useStyles = makeStyles(({colors}) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    backgroundColor: colors.card,
  },
  first: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  last: {borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card},
  divided: {borderTopWidth: 1, borderTopColor: colors.border},
  body: {flex: 1, gap: 4},
  // The right part moves to its own line when a narrow screen or a long total leaves too little room.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    rowGap: 4,
  },
  spread: {justifyContent: 'space-between'},
  title: {flexGrow: 1, flexShrink: 1, flexBasis: 96},
  subtitle: {flexGrow: 1, flexShrink: 1, flexBasis: 56},
}));
