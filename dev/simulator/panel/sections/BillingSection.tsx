import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Section, Select, Slider, Toggle } from '../controls';
import type { PhoneProps } from '../PhoneConnection';

const MAX_DELAY_SECONDS = 30;

export function BillingSection({
  phone: { billingAccount, peripherals, sendCommand },
}: PhoneProps): ReactNode {
  const account = useStore(billingAccount);
  const isProStored = useStore(peripherals, (state) => state.isProStored);

  function setProStored(value: boolean): void {
    peripherals.setState({ isProStored: value });
    // `billingAccount` must match, or the app's next check would revoke or restore the entitlement.
    billingAccount.setState({ purchaseState: value ? 'owned' : 'none' });
    sendCommand({ type: 'restart', launchOptions: { isProStored: value } });
  }

  return (
    <Section title="Store and Pro">
      <Toggle label="Pro stored on the phone" value={isProStored} onChange={setProStored} />
      <Select
        label="Ownership"
        value={account.purchaseState}
        options={{ none: 'Not owned', pending: 'Pending', unfinished: 'Just paid', owned: 'Owned' }}
        onChange={(purchaseState) => billingAccount.setState({ purchaseState })}
      />
      <Select
        label="Next purchase"
        value={account.nextPurchaseOutcome}
        options={{
          purchased: 'Succeeds',
          pending: 'Stays pending',
          cancelled: 'Is cancelled',
          failed: 'Fails',
          unreachable: 'Disconnects',
        }}
        onChange={(nextPurchaseOutcome) => billingAccount.setState({ nextPurchaseOutcome })}
      />
      <Toggle
        label="Store reachable"
        value={account.isReachable}
        onChange={(isReachable) => billingAccount.setState({ isReachable })}
      />
      <Toggle
        label="Product for sale"
        value={account.displayPrice !== null}
        onChange={(isOn) =>
          billingAccount.setState({
            displayPrice: isOn ? billingAccount.getInitialState().displayPrice : null,
          })
        }
      />
      <Slider
        label="Store delay"
        value={account.responseDelayMs / 1000}
        max={MAX_DELAY_SECONDS}
        unit=" s"
        onChange={(seconds) =>
          billingAccount.setState({ responseDelayMs: seconds * 1000, promptDurationMs: seconds * 1000 })
        }
      />
    </Section>
  );
}
