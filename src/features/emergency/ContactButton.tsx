import {useNavigation} from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import type {PhoneFieldName} from '../../services/account/profileStore';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {Touchable} from '../../shared/components/Touchable';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import type {Palette} from '../../shared/theme/palette';
import {usePalette, useStyles} from '../../shared/theme/ThemeContext';
import {useCall} from './useCall';

interface ContactProps {
  field: PhoneFieldName;
}

/** The disabled call button, above the prompt to add its number. */
function MissingContact({field}: ContactProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const canEditProfile = useStore(useServices().account.state, state => state.phase === 'ready');
  const name = t(`emergency.contact.${field}`);
  return (
    <View style={[styles.tile, styles.missingTile]}>
      <Touchable label={name} disabled style={styles.content}>
        <PhoneOff color={palette.secondaryText} size={20} />
        <AppText variant="captionStrong" tone="neutral" isCentered>
          {name}
        </AppText>
      </Touchable>
      {canEditProfile ? (
        <Touchable
          label={`${t('emergency.contact.add')}, ${name}`}
          onPress={() => navigation.navigate('EditProfile', {focusField: field})}
          style={styles.prompt}>
          <AppText variant="captionStrong" tone="primary" isCentered>
            {t('emergency.contact.add')}
          </AppText>
        </Touchable>
      ) : (
        <AppText variant="caption" tone="neutral" isCentered style={styles.note}>
          {t('emergency.contact.missing')}
        </AppText>
      )}
    </View>
  );
}

/** Calls the insurer, the agent or the road service. */
export function ContactButton({field}: ContactProps): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const callNumber = useCall();
  const phoneNumber = useStore(useServices().profile, profile => profile[field]);
  if (phoneNumber === null) {
    return <MissingContact field={field} />;
  }
  const name = t(`emergency.contact.${field}`);
  return (
    <Touchable
      label={name}
      accessibilityHint={phoneNumber}
      onPress={() => callNumber(phoneNumber)}
      style={[styles.tile, styles.content]}>
      <Phone color={palette.primary.text} size={24} />
      <AppText variant="captionStrong" isCentered>
        {name}
      </AppText>
      <AppText variant="caption" tone="neutral" isCentered style={styles.phoneNumber}>
        {phoneNumber}
      </AppText>
    </Touchable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      borderRadius: RADIUS.lg,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.surface,
      overflow: 'hidden',
    },
    missingTile: {
      borderStyle: 'dashed',
      borderColor: palette.neutral.fill,
      backgroundColor: palette.background,
    },
    content: {
      flexGrow: 1,
      alignItems: 'center',
      gap: 2,
      paddingHorizontal: 2,
      paddingVertical: SPACING.sm,
    },
    phoneNumber: {maxWidth: '100%'},
    prompt: {paddingHorizontal: SPACING.xs, backgroundColor: palette.primary.tint},
    note: {paddingBottom: SPACING.sm},
  });
