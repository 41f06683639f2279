import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components';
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
  return (
    <DocumentTouchable
      {...rowProps}
      style={[styles.card, isFirst ? styles.first : styles.divided, isLast && styles.last]}>
      <DocumentThumbnail document={document} />
      <View style={styles.body}>
        <View style={styles.line}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.title}>
            {getDocumentTitle(document)}
          </AppText>
          <AppText variant="bodyStrong" isTabular>
            {formatTotal(document)}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.subtitle}>
            {getDocumentSubtitle(document, hasYear)}
          </AppText>
          <DocumentBadges document={document} layout="card" />
        </View>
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
  // The right part moves to its own line when a narrow screen or large text leaves too little room.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    rowGap: 4,
  },
  title: {flexGrow: 1, flexShrink: 1, flexBasis: 96},
  subtitle: {flexGrow: 1, flexShrink: 1, flexBasis: 56},
}));
