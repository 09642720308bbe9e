import type { ReactNode } from 'react';
import { Screen } from '@/ui/screen';
import { KeysSection } from './keys-section';
import { WebhookSection } from './webhook-section';

export function IntegrationsScreen(): ReactNode {
  return (
    <Screen title="Integrations" subtitle="Jobs in, installed parts out">
      <KeysSection />
      <WebhookSection />
    </Screen>
  );
}
