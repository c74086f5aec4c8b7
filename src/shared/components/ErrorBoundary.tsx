import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from './Screen';
import {StateView} from './StateView';

function CrashScreen({onRetry}: {onRetry: () => void}): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <StateView
        icon={TriangleAlert}
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.body')}
        action={{label: t('common.retry'), onPress: onRetry}}
      />
    </Screen>
  );
}

export class ErrorBoundary extends Component<{children: ReactNode}, {hasError: boolean}> {
  override state = {hasError: false};

  static getDerivedStateFromError(): {hasError: boolean} {
    return {hasError: true};
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
