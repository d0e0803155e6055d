import { glossaryLanguages, searchCalls, type GlossaryAddition } from '@marketplace/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorText, IconButton, Panel, Text, useConfirm } from '@/components/ui';
import { useAction } from '@/hooks/useCall';

export function AdditionRow({ addition }: { addition: GlossaryAddition }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const remove = useAction(searchCalls.removeFromGlossary);
  const written = glossaryLanguages.filter((language) => addition[language].length > 0);
  const [name] = written.flatMap((language) => addition[language]);
  const title = t('browse.glossary.remove', { name });

  async function askToRemove() {
    const message = t('browse.glossary.removeWarning');
    if (await confirm({ title, message, confirmLabel: t('common.delete') })) {
      remove.mutate({ params: { id: addition.id } });
    }
  }

  return (
    <Panel>
      <View className="flex-row items-center">
        <View className="flex-1">
          {written.map((language) => (
            <Text key={language} lang={language}>
              {addition[language].join(', ')}
            </Text>
          ))}
        </View>
        <IconButton icon="trash-outline" tone="muted" label={title} onPress={askToRemove} />
      </View>
      <ErrorText error={remove.error} />
    </Panel>
  );
}
