import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { textColumn } from '@/constants/scalable';
import { tints, type Tint, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useScreenReader';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PanelProps {
  title?: string;
  /** False for `ListRow`s or a `SectionBand`, which reach the edges. */
  padded?: boolean;
  className?: string;
  children: ReactNode;
}

/** A white card. */
export function Panel({ title, padded = true, className = '', children }: PanelProps) {
  return (
    <View
      className={`overflow-hidden rounded-panel border border-line bg-surface ${padded ? 'gap-3 p-4' : ''} ${className}`}
    >
      {title ? (
        <Text role="heading" variant="heading" className={padded ? '' : 'px-4 pb-1 pt-4'}>
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

interface PressablePanelProps {
  onPress: () => void;
  role?: 'button' | 'link';
  /** Gives the padding, and lays out what is inside. */
  className: string;
  children: ReactNode;
}

/** A white card that is one target as a whole. */
export function PressablePanel({ role = 'button', className, ...props }: PressablePanelProps) {
  return (
    <Pressable
      {...props}
      role={role}
      className={`rounded-panel border border-line bg-surface active:bg-fill ${className}`}
    />
  );
}

/** The pale red band that heads a section. `children` stand at its end. */
export function SectionBand({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View className="min-h-10 flex-row flex-wrap content-center items-center gap-x-2 bg-brand-soft px-4">
      <Text role="heading" variant="label" tone="danger" className="py-2" style={textColumn(100)}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const noticeIcons: Partial<Record<Tint, IconName>> = {
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  tone?: Tint;
  icon?: IconName;
  title?: string;
  message?: string;
  children?: ReactNode;
}

export function Notice({ tone = 'info', icon, title, message, children }: NoticeProps) {
  useAnnouncement(tone === 'danger' && (title ?? message));
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className="flex-row gap-2.5 rounded-card p-3"
      style={{ backgroundColor: tints[tone] }}
    >
      <Icon name={icon ?? noticeIcons[tone] ?? 'information-circle-outline'} tone={tone} />
      <View className="flex-1 gap-1">
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? <Text variant="small">{message}</Text> : null}
        {children}
      </View>
    </View>
  );
}

interface FigureCardProps {
  label: string;
  value: string;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
}

/** One number with its name. Cards share a row, which must wrap for large text. */
export function FigureCard({ label, value, hint, icon, tone, onPress }: FigureCardProps) {
  const box = 'gap-0.5 rounded-panel border border-line bg-surface p-3.5';
  const width = textColumn(120);
  const content = (
    <>
      <View className="flex-row items-center gap-1.5">
        {icon && <Icon name={icon} size={16} tone={tone ?? 'muted'} />}
        <Text variant="small" tone="muted" className="flex-1">
          {label}
        </Text>
      </View>
      <Text variant="title" tone={tone}>
        {value}
      </Text>
      {hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </>
  );
  if (!onPress)
    return (
      <View className={box} style={width}>
        {content}
      </View>
    );
  return (
    <Pressable role="button" onPress={onPress} className={`${box} active:bg-fill`} style={width}>
      {content}
    </Pressable>
  );
}

export const Divider = () => <View className="h-px bg-line" />;
