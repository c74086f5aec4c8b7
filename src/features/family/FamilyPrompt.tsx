import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {useToast} from '../../shared/dialog/useToast';

/** The next open question after linking: automatic sharing, and then a transfer code. */
export function FamilyPrompt(): ReactElement | null {
  const navigation = useNavigation();
  const {trySave} = useToast();
  const {family, profile} = useServices();
  const {hasAnsweredShareQuestion, hasAnsweredTransferOffer} = useStore(family.prompts);
  const hasWatcher = useStore(family.links.store, state => state.watchers.length > 0);
  const isSharedByDefault = useStore(profile, state => state.shareByDefault);

  function answerShareQuestion(shareByDefault: boolean): void {
    trySave(() => {
      profile.update({shareByDefault});
      family.prompts.update({hasAnsweredShareQuestion: true});
    });
  }

  function answerTransferOffer(isAccepted: boolean): void {
    trySave(() => family.prompts.update({hasAnsweredTransferOffer: true}));
    if (isAccepted) {
      navigation.navigate('TransferOut');
    }
  }

  if (hasWatcher && !isSharedByDefault && !hasAnsweredShareQuestion) {
    return <Question topic="share" onAnswer={answerShareQuestion} />;
  }
  return hasAnsweredTransferOffer ? null : (
    <Question topic="transfer" onAnswer={answerTransferOffer} />
  );
}

interface QuestionProps {
  topic: 'share' | 'transfer';
  onAnswer: (isAccepted: boolean) => void;
}

function Question({topic, onAnswer}: QuestionProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Card tone="primary">
      <AppText role="heading" variant="heading">
        {t(`family.prompts.${topic}Title`)}
      </AppText>
      <AppText>{t(`family.prompts.${topic}Message`)}</AppText>
      <View>
        <Button label={t(`family.prompts.${topic}Accept`)} onPress={() => onAnswer(true)} />
        <Button
          label={t(`family.prompts.${topic}Decline`)}
          variant="link"
          onPress={() => onAnswer(false)}
        />
      </View>
    </Card>
  );
}
