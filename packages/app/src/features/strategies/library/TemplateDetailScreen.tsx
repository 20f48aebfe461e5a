import type { ScreenProps } from '../../../ui';
import type { Strategy } from '../queries';

import { RulesSummary, StrategyTraits } from '../../../editors/rules';
import { Button, Column, Divider, QueryView, Screen, SectionLabel, showErrorToast, Text } from '../../../ui';
import { useCopyTemplate, useTemplate } from './queries';

export function TemplateDetailScreen({ navigation, route }: ScreenProps<'TemplateDetail'>) {
  const { templateId } = route.params;
  const query = useTemplate(templateId);
  const copy = useCopyTemplate();

  function openDraft(draft: Strategy) {
    navigation.popTo('Home', { screen: 'Strategies' });
    navigation.navigate('StrategyDetail', { strategyId: draft.id });
  }

  return (
    <Screen
      title="Strategy Library"
      footer={
        query.data && (
          <>
            <Text variant="caption" align="center">
              You get your own copy. Nothing is traded.
            </Text>
            <Button
              label="Use"
              requiresConnection
              isLoading={copy.isPending}
              onPress={() => copy.mutate(templateId, { onSuccess: openDraft, onError: showErrorToast })}
            />
          </>
        )
      }
    >
      <QueryView query={query}>
        {(template) => (
          <>
            <Column isPadded gap="lg">
              <Column>
                <Text variant="title">{template.name}</Text>
                <StrategyTraits strategy={template} />
              </Column>
              <Column gap="xs">
                <SectionLabel isFlush>How it works</SectionLabel>
                <Text>{template.how_it_works}</Text>
              </Column>
              <Column gap="xs">
                <SectionLabel isFlush>When it fails</SectionLabel>
                <Text>{template.when_it_fails}</Text>
              </Column>
            </Column>
            <Divider />
            <RulesSummary rules={template} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
