import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, RoundIcon, Text, type IconName } from '@/components/ui';

interface Props {
  icon: IconName;
  title: string;
  hint: string;
  /** Opens the section, so that an error is never out of sight. */
  hasError: boolean;
  startsOpen: boolean;
  children: ReactNode;
}

/** An optional part of the form, out of the way until it is wanted. */
export function Folded({ icon, title, hint, hasError, startsOpen, children }: Props) {
  const [open, setOpen] = useState(startsOpen);
  if (hasError && !open) setOpen(true);
  return (
    <View className="overflow-hidden rounded-card border border-line">
      <Pressable
        role="button"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="flex-row items-center gap-3 px-3.5 py-3 active:bg-fill"
      >
        <RoundIcon name={icon} />
        <View className="flex-1">
          <Text variant="label">{title}</Text>
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Pressable>
      {open && <View className="gap-4 px-3.5 pb-4 pt-1">{children}</View>}
    </View>
  );
}
