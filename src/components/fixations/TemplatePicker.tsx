import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Grid } from '@/components/ui/Grid';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTemplate, TEMPLATE_KEYS, type TemplateKey } from '@/lib/domain/templates';
import { useLayout } from '@/lib/hooks/useLayout';
import { PlusIcon } from '@/theme/icons';
import { Cover } from './Cover';

export function TemplatePicker({
  onSelect,
}: {
  onSelect(templateKey: TemplateKey | 'blank'): void;
}): ReactElement {
  const { isWide } = useLayout();
  return (
    <View role="group" aria-label="Templates" className="gap-3">
      <Grid columnCount={isWide ? 3 : 2}>
        {TEMPLATE_KEYS.map((key) => (
          <Touchable
            key={key}
            aria-label={getTemplate(key).title}
            onPress={() => onSelect(key)}
            className="grow overflow-hidden rounded-card bg-row"
          >
            <Cover templateKey={key} iconSize={30} className="h-18 tablet:h-24" />
            <View className="p-3">
              <Text isMedium>{getTemplate(key).title}</Text>
              <Text size="caption" tone="secondary">
                {getTemplate(key).description}
              </Text>
            </View>
          </Touchable>
        ))}
      </Grid>
      <Button
        isLarge
        variant="secondary"
        icon={PlusIcon}
        label="Blank"
        onPress={() => onSelect('blank')}
      />
    </View>
  );
}
