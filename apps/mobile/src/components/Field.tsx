import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { Text } from './Text';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string;
  /** A button beside the input. */
  action?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({ label, hint, error, action, ...input }: FieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const isInvalid = error !== undefined;
  return (
    <View style={styles.field}>
      <Text variant="label" tone="secondary">
        {label}
      </Text>
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.faintText}
          style={[styles.input, input.multiline && styles.tall, isInvalid && styles.invalid]}
          {...input}
        />
        {action}
      </View>
      {isInvalid && (
        <Text role="alert" variant="small" tone="error">
          {error}
        </Text>
      )}
      {!isInvalid && hint !== undefined && (
        <Text variant="small" tone="faint">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, fonts, radius, size, space, typeScale }) => ({
  field: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.sm,
    backgroundColor: colors.panel,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
  },
  tall: { minHeight: 2.5 * size.control, paddingVertical: space.md, textAlignVertical: 'top' },
  invalid: { borderColor: colors.errorText },
}));
