import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {CodeField} from 'react-native-confirmation-code-field';
import {INVITE_CODE_LENGTH} from '../../domain/account/codes';
import {extractInviteCode} from '../../domain/sharing/extractInviteCode';
import {AppText} from '../../shared/components/AppText';
import {SPACING} from '../../shared/theme/metrics';
import {usePalette} from '../../shared/theme/ThemeContext';
import {CODE_CELL_GAP, CodeCell} from './CodeCell';

interface InviteCodeFieldProps {
  value: string;
  error?: string;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

export function InviteCodeField({
  value,
  error,
  onChange,
  onSubmit,
}: InviteCodeFieldProps): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const restingTone = error === undefined ? 'neutral' : 'danger';
  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">{t('family.join.field')}</AppText>
      <CodeField
        aria-label={t('family.join.field')}
        autoFocus
        autoComplete="off"
        cellCount={INVITE_CODE_LENGTH}
        // The library's limit would cut pasted text before the code is extracted from it.
        maxLength={undefined}
        // Both show Latin letters and digits, whatever the phone's input method.
        keyboardType={Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password'}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        returnKeyType="done"
        value={value}
        onChangeText={text => onChange(extractInviteCode(text))}
        onSubmitEditing={onSubmit}
        rootStyle={styles.cells}
        renderCell={({index, symbol, isFocused}) => (
          <CodeCell key={index} outlineTone={isFocused ? 'primary' : restingTone}>
            {symbol}
          </CodeCell>
        )}
      />
      {error !== undefined && (
        <AppText role="alert" aria-live="polite" variant="bodyStrong" tone="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.sm},
  cells: {gap: CODE_CELL_GAP},
});
