import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { routes } from '@/lib/domain/routes';
import { TemplatePicker } from './TemplatePicker';

export function TemplateSheet({ onClose }: { onClose(): void }): ReactElement {
  return (
    <Sheet title="Choose a template" size="large" onClose={onClose}>
      <TemplatePicker
        onSelect={(templateKey) => {
          onClose();
          router.push(routes.newFixation(templateKey));
        }}
      />
    </Sheet>
  );
}
