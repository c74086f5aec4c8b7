import CircleParking from 'lucide-react-native/icons/circle-parking';
import Hand from 'lucide-react-native/icons/hand';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StateView} from '../../shared/components/StateView';

const NOTICE_STYLES = {
  speedUnknown: {icon: CircleParking, tone: 'primary'},
  blocked: {icon: Hand, tone: 'warning'},
  abortedByMovement: {icon: Hand, tone: 'warning'},
  abortedByLeaving: {icon: RotateCcw, tone: 'accent'},
} as const;

interface CheckNoticeProps {
  status: keyof typeof NOTICE_STYLES;
  onAction: () => void;
}

/** Says why the check is not running, and offers the way on. */
export function CheckNotice({status, onAction}: CheckNoticeProps): ReactElement {
  const {t} = useTranslation();
  return (
    <StateView
      {...NOTICE_STYLES[status]}
      title={t(`aptitude.notice.${status}.title`)}
      message={t(`aptitude.notice.${status}.message`)}
      action={{label: t(`aptitude.notice.${status}.action`), onPress: onAction}}
    />
  );
}
