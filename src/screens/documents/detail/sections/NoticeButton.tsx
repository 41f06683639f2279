import type {ReactElement} from 'react';
import {Button, type ButtonProps} from '../../../../components';

export function NoticeButton(props: ButtonProps): ReactElement {
  return <Button variant="outline" size="small" {...props} />;
}
