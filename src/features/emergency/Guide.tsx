import Scale from 'lucide-react-native/icons/scale';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {GUIDES, SITUATIONS, type Situation} from '../../domain/emergency/guides';
import {Banner} from '../../shared/components/Banner';
import {PillTabs} from '../../shared/components/PillTabs';
import {StepCard} from './StepCard';

/** What to do, step by step, in the selected situation. */
export function Guide(): ReactElement {
  const {t} = useTranslation();
  const [situation, setSituation] = useState<Situation>('accident');
  return (
    <>
      <PillTabs
        options={SITUATIONS.map(value => ({value, label: t(`emergency.situation.${value}`)}))}
        selectedValue={situation}
        onSelect={setSituation}
      />
      {GUIDES[situation].map((step, index) => (
        <StepCard key={step.id} step={step} stepNumber={index + 1} />
      ))}
      {situation !== 'breakdown' && (
        <Banner
          icon={Scale}
          title={t('emergency.duties.title')}
          message={t('emergency.duties.message')}
        />
      )}
    </>
  );
}
