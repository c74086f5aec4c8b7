import {Component} from 'react';
import {Platform, type ModalProps} from 'react-native';

const PresetModal = jest.requireActual('@react-native/jest-preset/jest/mocks/Modal').default;

/** The preset's mock, which also calls `onDismiss` once it is hidden, as iOS does. */
export default class Modal extends Component<ModalProps> {
  componentDidUpdate(previousProps) {
    if (Platform.OS === 'ios' && previousProps.visible && !this.props.visible) {
      this.props.onDismiss?.();
    }
  }

  render() {
    return <PresetModal {...this.props} />;
  }
}
