import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { MAX_FIELD_LENGTH } from '@/model/limits';
import { characterCount } from '@/model/validation';
import { colors, radius, size, space, typography } from '@/styles/tokens';

import { Text } from '../common/Text';
import { FieldMessage, type Message } from './FieldMessage';

const REFUSAL = `Not added: a field holds at most ${MAX_FIELD_LENGTH.toLocaleString('en-US')} characters`;
const COUNT_SHOWS_FROM_SHARE = 0.8;

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  onChangeText(text: string): void;
  onFocusChange?(isFocused: boolean): void;
  variant?: 'title' | 'body';
  error?: string;
  /** Shown when there is no error. */
  note?: Message;
  /** Only counted, not enforced: `maxLength` would silently cut pasted text. */
  limit?: number;
}

export function TextField({
  label,
  value,
  variant = 'title',
  error,
  note,
  limit = Infinity,
  onChangeText,
  onFocusChange,
  ...inputProps
}: Props) {
  const [isFocused, setIsFocused] = useState(false);
  const [wasRefused, setWasRefused] = useState(false);
  const problem = wasRefused ? REFUSAL : error;
  const message: Message | undefined = problem ? { tone: 'error', text: problem } : note;
  const count = characterCount(value);
  const showsCount = count >= limit * COUNT_SHOWS_FROM_SHARE;

  function changeText(text: string) {
    const isTooMuch = text.length > MAX_FIELD_LENGTH;
    setWasRefused(isTooMuch);
    if (!isTooMuch) onChangeText(text);
  }

  function changeFocus(hasFocus: boolean) {
    setIsFocused(hasFocus);
    setWasRefused(false);
    onFocusChange?.(hasFocus);
  }

  return (
    <View>
      <TextInput
        {...inputProps}
        aria-label={label}
        value={value}
        autoComplete="off"
        keyboardAppearance="dark"
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.accent}
        style={[
          styles.input,
          typography[value ? variant : 'body'],
          isFocused && styles.focused,
          problem !== undefined && styles.invalid,
        ]}
        onChangeText={changeText}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
      />
      {(message || showsCount) && (
        <View style={styles.footer}>
          {message && <FieldMessage {...message} />}
          {showsCount && (
            <Text
              variant="small"
              color={count > limit ? 'error' : (message?.tone ?? 'muted')}
              style={styles.count}
            >
              {count}/{limit}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: size.target,
    paddingHorizontal: space.m,
    paddingVertical: 10.5,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.field,
    color: colors.text,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.s,
    paddingHorizontal: 2,
    paddingTop: 6,
  },
  count: { marginLeft: 'auto' },
});
