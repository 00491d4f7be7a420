import { mdiAlertCircleOutline, mdiCloudOffOutline } from '@mdi/js';
import { reloadAppAsync } from 'expo';
import { Component } from 'react';
import { Button } from '../components/Button';
import { OutcomeScreen } from '../components/OutcomeScreen';
import { reportCrash } from '../lib/crashReports';

const CRASHED = {
  icon: mdiAlertCircleOutline,
  title: 'Something went wrong',
  message: 'Your saved answers and recordings are safe. Reload to carry on where you were.',
};
const NOT_DOWNLOADED = {
  icon: mdiCloudOffOutline,
  title: 'You are offline',
  message: 'This part of Foothold could not be loaded. Check your connection, then reload.',
};

export class CrashBoundary extends Component {
  state = { outcome: null };

  static getDerivedStateFromError(error) {
    return { outcome: error?.name === 'AsyncRequireError' ? NOT_DOWNLOADED : CRASHED };
  }

  componentDidCatch(error) {
    reportCrash(error);
  }

  render() {
    if (!this.state.outcome) return this.props.children;
    return (
      <OutcomeScreen {...this.state.outcome} onBack={this.props.onBack}>
        <Button label="Reload" onPress={reloadAppAsync} />
      </OutcomeScreen>
    );
  }
}
