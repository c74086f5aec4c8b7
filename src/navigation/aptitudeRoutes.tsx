import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {AptitudeResultScreen} from '../features/aptitude/AptitudeResultScreen';
import {ShareCard} from '../features/sharing/ShareCard';
import type {StackRoutes} from './routes';

export function AptitudeResultRoute({
  route,
}: NativeStackScreenProps<StackRoutes, 'AptitudeResult'>): ReactElement {
  const {resultId} = route.params;
  return (
    <AptitudeResultScreen resultId={resultId}>
      <ShareCard resultType="aptitude" resultId={resultId} />
    </AptitudeResultScreen>
  );
}
