import { Component, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { reportCrash } from '../crash-reports';
import { useStrings } from '../i18n';
import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  private readonly retry = (): void => {
    // On the website the cause may be a script that failed to load, which only a reload fetches.
    if (Platform.OS === 'web') location.reload();
    else this.setState({ hasCrashed: false });
  };

  override render(): ReactNode {
    return this.state.hasCrashed ? <Crashed onRetry={this.retry} /> : this.props.children;
  }
}

function Crashed({ onRetry }: { onRetry: () => void }): ReactElement {
  const t = useStrings();
  return (
    <EmptyState
      title={t('shell.crashed')}
      body={t('shell.crashedDetail')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
