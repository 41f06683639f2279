import type {ReactElement} from 'react';
import {Button, Notice} from '../../components';
import {describeWarning} from './captureMessages';
import type {CaptureSession, NamedPage} from './useCaptureSession';

interface ShotNoticeProps {
  session: CaptureSession;
  /** The page whose warning to show, if it has one. */
  page: NamedPage | undefined;
  onRetake(pageId: string): void;
}

/** Shows the latest failure, or else the warning about a dark or blurred shot. */
export function ShotNotice({session, page, onRetake}: ShotNoticeProps): ReactElement | null {
  if (session.errorMessage) {
    return <Notice tone="error" message={session.errorMessage} />;
  }
  if (!page?.layout?.warning) {
    return null;
  }
  return (
    <Notice tone="warning" {...describeWarning(page.name, page.layout.warning)}>
      <Button title="Retake it" size="small" onPress={() => onRetake(page.id)} />
      <Button
        title="Keep it"
        size="small"
        variant="outline"
        onPress={() => session.dismissWarning(page.id)}
      />
    </Notice>
  );
}
