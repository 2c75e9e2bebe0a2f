import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { closeSheet, openSheet } from '@/components/sheet';
import { SPACE } from '@/theme/tokens';

export type Action = Pick<ComponentProps<typeof Row>, 'title' | 'detail' | 'icon' | 'tone'> & {
  run: () => void;
};

type Props = { title: string; actions: Action[] };

const ActionList = ({ title, actions }: Props): ReactElement => (
  <>
    <AppText variant="heading" style={styles.title}>
      {title}
    </AppText>
    {actions.map(({ run, ...row }) => (
      <Row
        key={row.title}
        {...row}
        trailing={null}
        onPress={() => {
          closeSheet();
          run();
        }}
      />
    ))}
  </>
);

export const offerActions = (title: string, actions: Action[]): void =>
  openSheet(title, <ActionList title={title} actions={actions} />);

const styles = StyleSheet.create({ title: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm } });
