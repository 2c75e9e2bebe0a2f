import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { t } from '@/services/i18n';
import { reportCrash } from '@/store/crashReports';
import { useFeedback } from '@/store/feedback';
import { Button } from '../Button';
import { closeSheet } from '../sheet';
import { Notice } from './Notice';

type Props = { children: ReactNode };
type State = { crashed: boolean };

/** Going back mounts the children afresh, on their first screen. */
export class ErrorBoundary extends Component<Props, State> {
  state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  componentDidCatch(error: unknown): void {
    reportCrash(error);
    // Either may be what failed, and both belong to screens that are gone.
    closeSheet();
    useFeedback.getState().dialog?.answer(null);
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Notice
        icon={TriangleAlert}
        tone="caution"
        title={t('privacy.crash.title')}
        body={t('privacy.crash.body')}
      >
        <Button label={t('privacy.crash.back')} onPress={() => this.setState({ crashed: false })} />
      </Notice>
    );
  }
}
