import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '../../components';
import type {ButtonProps} from '../../components/Button';
import {useWorkspace} from '../../context/WorkspaceContext';
import {makeStyles, RADIUS, SCREEN_MARGIN} from '../../theme';

interface ScanButtonProps extends Pick<ButtonProps, 'size'> {
  isFloating?: boolean;
}

/** Opens the camera. Renders nothing for a role that may not scan. */
export function ScanButton({isFloating, size}: ScanButtonProps): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  return useWorkspace().permissions.scanDocuments ? (
    <Button
      title="Scan"
      icon="line-scan"
      size={size}
      onPress={() => navigation.navigate('Capture')}
      style={isFloating && styles.floating}
    />
  ) : null;
}

const useStyles = makeStyles(({colors}) => ({
  floating: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    minHeight: 56,
    paddingHorizontal: 22,
    borderRadius: RADIUS.pill,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
