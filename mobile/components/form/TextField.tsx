import { type ReactElement, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { typography } from '@/constants/typography';
import { controlStyles, Field } from './Field';

export interface TextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
  /** Makes the return key lead on, by calling this. An iPhone's number pad gains a key for it. */
  onNext?: () => void;
}

/** The input is uncontrolled: writing a value back breaks Japanese conversion on iOS. */
export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  const { control, name, label, hint, onNext, secureTextEntry, ...input } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const [initialText] = useState<string | undefined>(value);
  const [revealed, setRevealed] = useState(false);
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View style={[controlStyles.box, fieldState.invalid && controlStyles.invalid]}>
        <TextInput
          ref={ref}
          aria-label={label}
          aria-invalid={fieldState.invalid}
          defaultValue={initialText}
          onChangeText={onChange}
          onBlur={onBlur}
          maxFontSizeMultiplier={2}
          secureTextEntry={secureTextEntry && !revealed}
          {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
          {...input}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            color="textSecondary"
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    alignSelf: 'stretch',
    borderRadius: radius.lg,
    color: colors.text,
    flex: 1,
    minWidth: 0,
    outlineColor: colors.primary,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
