import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column, ControlRow, Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { RADIUS, SPACE, TONE_COLORS, type Tone } from './tokens';
import { useIsLargeText } from './use-text-size';
import { useIsCompact } from './window-space';

const TONE_GLYPHS: Record<Tone, Glyph> = {
  neutral: Info,
  accent: Info,
  danger: CircleAlert,
  warning: TriangleAlert,
  success: CircleCheck,
};

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  /** One button with a short label, beside the text. */
  action?: ReactNode;
  /** Buttons that act on the notice, under the text. */
  children?: ReactNode;
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.control, padding: SPACE.md, gap: SPACE.sm },
  actionNotice: { paddingVertical: SPACE.sm, paddingRight: SPACE.sm },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
  },
  compactBanner: { paddingVertical: SPACE.xs / 2 },
});

export function Notice({ tone, title, message, action, children }: NoticeProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { foreground, background } = TONE_COLORS[tone];
  const text = (
    <Row align="flex-start">
      {!isLargeText && <Icon glyph={TONE_GLYPHS[tone]} color={foreground} />}
      <Column fill>
        <Text variant="label" color={foreground}>
          {title}
        </Text>
        {message ? <Text variant="detail">{message}</Text> : null}
      </Column>
    </Row>
  );
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, Boolean(action) && styles.actionNotice, { backgroundColor: colors[background] }]}
    >
      {action ? <ControlRow control={action}>{text}</ControlRow> : text}
      {children}
    </View>
  );
}

/** Renders nothing without a `message`. */
export function ErrorNotice({ message }: { message: string | undefined }): ReactNode {
  return message ? <Notice tone="danger" title={message} /> : null;
}

/** A full-width line under the title band. */
export function Banner({ tone, icon, message }: { tone: Tone; icon: Glyph; message: string }): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  const isCompact = useIsCompact();
  return (
    <View
      aria-live="polite"
      style={[styles.banner, isCompact && styles.compactBanner, { backgroundColor: colors[background] }]}
    >
      <Icon glyph={icon} color={foreground} size="smallIcon" />
      <Text variant="caption" color={foreground}>
        {message}
      </Text>
    </View>
  );
}
