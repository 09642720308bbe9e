import type { QuestionList } from '@fti/domain/wire/import-questions';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { PagedRowGroup } from '@/ui/paged-row-group';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';

/** More would push the rest of the preview far down the screen. */
const FIRST_PAGE_SIZE = 5;

const styles = StyleSheet.create({ question: { padding: SPACE.md, gap: SPACE.sm } });

interface QuestionGroupProps<Question> {
  title: string;
  message: string;
  list: QuestionList<Question>;
  /** The control that answers every question. It is shown when there are several. */
  bulkControl?: ReactNode;
  describeQuestion: (question: Question) => string;
  renderControl: (question: Question) => ReactNode;
}

/** The questions of one kind, each with its row of the file and a control that answers it. */
export function QuestionGroup<Question extends { row: number; title: string }>({
  title,
  message,
  list: { questions, total_count, open_count },
  bulkControl,
  describeQuestion,
  renderControl,
}: QuestionGroupProps<Question>): ReactNode {
  return (
    <Notice tone={open_count > 0 ? 'warning' : 'neutral'} title={title} message={message}>
      {total_count > 1 && bulkControl}
      <PagedRowGroup firstPageSize={FIRST_PAGE_SIZE}>
        {questions.map((question) => (
          <View key={question.row} style={styles.question}>
            <Row align="flex-start">
              <Column fill>
                <Text variant="label">{question.title}</Text>
                <Text variant="detail" color="muted">
                  {describeQuestion(question)}
                </Text>
              </Column>
              <Text variant="code" color="muted">
                Row {question.row}
              </Text>
            </Row>
            {renderControl(question)}
          </View>
        ))}
      </PagedRowGroup>
      {total_count > questions.length && (
        <Text variant="detail" align="center">
          The first {questions.length} of {total_count.toLocaleString()}
        </Text>
      )}
    </Notice>
  );
}
