import { accountCalls, type User } from '@marketplace/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, ErrorText } from '@/components/ui';
import { usePhotoSource } from '@/hooks/photos/usePhotoSource';
import { api } from '@/lib/api';
import type { LocalPhoto } from '@/lib/photos/localPhoto';
import { uploadPhoto } from '@/lib/photos/uploadPhoto';
import { setUser } from '@/lib/session';

async function saveAvatar(photo: LocalPhoto | undefined) {
  const avatarUrl = photo ? await uploadPhoto(photo, 'avatar') : null;
  setUser(await api(accountCalls.updateProfile, { body: { avatarUrl } }));
}

export function AvatarEditor({ user }: { user: User }) {
  const { t } = useTranslation();
  const save = useMutation({ mutationFn: saveAvatar });
  const source = usePhotoSource({
    limit: 1,
    facing: 'front',
    onPhotos: ([photo]) => save.mutate(photo),
  });
  const button = { variant: 'ghost', size: 'small', disabled: save.isPending } as const;

  return (
    <View className="items-center gap-1">
      <Avatar person={user} size={96} />
      <View className="flex-row flex-wrap justify-center">
        <Button
          {...button}
          icon="image-outline"
          label={t('account.profile.choosePhoto')}
          loading={save.isPending}
          onPress={source.openLibrary}
        />
        <Button
          {...button}
          icon="camera-outline"
          label={t('account.profile.takePhoto')}
          onPress={source.openCamera}
        />
        {user.avatarUrl !== null && (
          <Button
            {...button}
            icon="trash-outline"
            label={t('account.profile.removePhoto')}
            onPress={() => save.mutate(undefined)}
          />
        )}
      </View>
      <ErrorText error={save.error} />
      {save.isError && (
        <Button {...button} label={t('common.retry')} onPress={() => save.mutate(save.variables)} />
      )}
      {source.overlay}
    </View>
  );
}
