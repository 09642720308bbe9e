import { getSetupProgress } from '@fti/domain/commands/templates/setup-progress';
import type { MemberDirectory } from '@fti/domain/wire/members';
import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '@/data/hooks/use-action';
import { useSnapshot } from '@/data/hooks/use-client';
import { useServerQuery } from '@/data/hooks/use-server-query';
import { useSubmitCommand } from '@/data/hooks/use-submit-command';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ErrorNotice } from '@/ui/notice';
import { Panel, RowGroup, Section } from '@/ui/panel';
import { useIsDesk } from '@/ui/theme';
import { useShowToast } from '@/ui/toast';
import { SIZE } from '@/ui/tokens';
import { listSetupSteps, type SetupStep } from './setup-steps';

const DISMISS_COMMAND = { kind: 'dismiss_setup_checklist' } as const;

const styles = StyleSheet.create({ deskStep: { flexGrow: 1, flexBasis: SIZE.chipWidth } });

function StepRow({
  step: { title, detail, doneDetail = 'Done', href, isDone },
}: {
  step: SetupStep;
}): ReactNode {
  return (
    <ListRow
      leading={<Icon glyph={isDone ? CircleCheck : Circle} color={isDone ? 'success' : 'muted'} />}
      title={title}
      subtitle={isDone ? doneDetail : detail}
      onPress={() => router.push(href)}
    />
  );
}

function OpenChecklist(): ReactNode {
  const submitCommand = useSubmitCommand();
  const isDesk = useIsDesk();
  const showToast = useShowToast();
  const directory = useServerQuery<MemberDirectory>('/api/members');
  const steps = listSetupSteps(useSnapshot(), directory.data?.invitations.length ?? 0);
  const doneCount = steps.filter((step) => step.isDone).length;
  const isComplete = doneCount === steps.length;
  const dismiss = useAction(async () => {
    await submitCommand(DISMISS_COMMAND);
    showToast({ message: 'These steps are also under Manage and Settings' });
  });

  useEffect(() => {
    // This keeps a finished checklist hidden if an invitation is withdrawn. The next mount retries a failure.
    if (isComplete) submitCommand(DISMISS_COMMAND).catch(() => undefined);
  }, [submitCommand, isComplete]);

  if (isComplete) return null;
  return (
    <Section
      title={`Get set up: ${doneCount} of ${steps.length} done`}
      action={<Button label="Dismiss" variant="plain" shape="compact" onPress={dismiss.run} />}
    >
      <ErrorNotice message={dismiss.error} />
      {isDesk ? (
        <Row wrap align="stretch">
          {steps.map((step) => (
            <View key={step.href} style={styles.deskStep}>
              <Panel flush fill>
                <StepRow step={step} />
              </Panel>
            </View>
          ))}
        </Row>
      ) : (
        <RowGroup>
          {steps.map((step) => (
            <StepRow key={step.href} step={step} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

/** Leads an admin through setting up, until every step is done or the checklist is dismissed. */
export function SetupChecklist(): ReactNode {
  const snapshot = useSnapshot();
  const isOpen = snapshot.actor.isAdmin && getSetupProgress(snapshot).checklist_dismissed_at === null;
  return isOpen ? <OpenChecklist /> : null;
}
