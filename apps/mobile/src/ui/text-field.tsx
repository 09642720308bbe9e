import { LIMITS } from '@fti/domain/primitives/limits';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from './button';
import { useReportFocus } from './focused-field';
import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SIZE, SPACE, TEXT_VARIANTS } from './tokens';
import { useSubmitOnEnter } from './use-submit-on-enter';
import { useTextSize } from './use-text-size';
import { useIsCompact, useIsKeyboardOpen } from './window-space';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onChange' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
  hint?: string;
  /** A control inside the frame, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    paddingLeft: SPACE.md,
  },
  focusedFrame: { outlineStyle: 'solid', outlineWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.target,
    paddingRight: SPACE.md,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { paddingVertical: SPACE.sm },
  // Limits a `multiline` input, which then scrolls.
  inputAboveKeyboard: { maxHeight: 2 * SIZE.compactTarget },
  // With its border, the frame is as tall as a compact button.
  compactInput: { minHeight: SIZE.compactTarget - 2 },
});

function FramedInput({
  label,
  error,
  leading,
  trailing,
  ...props
}: Omit<TextFieldProps, 'hint'> & { leading?: ReactNode }): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const frameRef = useRef<View>(null);
  const isKeyboardOpen = useIsKeyboardOpen();
  const isCompact = useIsCompact();
  const { fontSize, maxFontSizeMultiplier } = useTextSize('body');
  const reportFocus = useReportFocus();
  const restingColor = error ? colors.danger : colors.controlBorder;
  const borderColor = isFocused ? colors.accent : restingColor;

  function handleFocus(): void {
    setIsFocused(true);
    reportFocus(frameRef);
  }

  return (
    <View
      ref={frameRef}
      style={[
        styles.frame,
        isFocused && styles.focusedFrame,
        { borderColor, outlineColor: borderColor, backgroundColor: colors.surface },
      ]}
    >
      {leading}
      <TextInput
        aria-label={label}
        maxLength={LIMITS.nameLength}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        {...props}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          props.multiline && styles.multilineInput,
          isCompact && styles.compactInput,
          isKeyboardOpen && styles.inputAboveKeyboard,
          { color: colors.text, fontSize },
        ]}
      />
      {trailing}
    </View>
  );
}

/** In a browser, Enter submits the form, unless the field is `multiline` or has an `onSubmitEditing`. */
export function TextField({ hint, ...props }: TextFieldProps): ReactNode {
  const submitOnEnter = useSubmitOnEnter();
  const handlesEnter = props.multiline || props.onSubmitEditing !== undefined;
  return (
    <Column gap="xs">
      <Text variant="caption" color="muted">
        {props.label}
      </Text>
      <FramedInput onKeyPress={handlesEnter ? undefined : submitOnEnter} {...props} />
      {props.error ? (
        <Text variant="detail" color="danger" role="alert">
          {props.error}
        </Text>
      ) : null}
      {hint && !props.error ? (
        <Text variant="detail" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function PasswordField(props: TextFieldProps): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      {...props}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          label={isVisible ? 'Hide password' : 'Show password'}
          icon={isVisible ? EyeOff : Eye}
          variant="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}

/** `label` is also the placeholder. */
export function SearchField(props: Omit<TextFieldProps, 'error' | 'hint'>): ReactNode {
  return (
    <FramedInput
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
      leading={<Icon glyph={Search} />}
      trailing={
        props.value !== '' && (
          <IconButton label="Clear search" icon={X} variant="plain" onPress={() => props.onChangeText('')} />
        )
      }
    />
  );
}
