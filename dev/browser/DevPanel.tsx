import { useEffect, useState } from 'react';
import { formatCenterDateTime } from '../../domain/time';
import { getStackUrls } from '../addresses';
import { CRM_FAULTS } from '../crm/crmFaults';
import { SAMPLE_LOGINS } from '../sample/logins';
import { DESK_ACTION_LABELS, SCHEDULED_FUNCTIONS } from '../server/controls';
import { readNotifierState } from './browserNotifier';
import { stackAddress } from './stackAddress';

const POLL_INTERVAL_MS = 1000;
const VISIBLE_SMS_COUNT = 4;

const { devServerUrl } = getStackUrls(stackAddress);

function sendCommand(path: string): void {
  void fetch(`${devServerUrl}${path}`, { method: 'POST' });
}

export function DevPanel() {
  const [messages, setMessages] = useState<{ to: string; text: string }[]>([]);
  const [notifierState, setNotifierState] = useState(readNotifierState);

  useEffect(() => {
    async function refreshPanel() {
      setNotifierState(readNotifierState());
      setMessages((await (await fetch(`${devServerUrl}/sms`)).json()) as typeof messages);
    }
    const timer = setInterval(() => void refreshPanel(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <aside>
      <h2>Test logins</h2>
      <ul>
        {Object.values(SAMPLE_LOGINS).map(({ role, phone, description }) => (
          <li key={phone}>
            <code>{phone}</code> {role}: {description}
          </li>
        ))}
      </ul>
      <h2>SMS inbox, newest first</h2>
      <ul>
        {messages
          .slice(-VISIBLE_SMS_COUNT)
          .reverse()
          .map(({ to, text }, index) => (
            <li key={index}>
              <code>{to}</code> {text}
            </li>
          ))}
      </ul>
      <h2>CRM fault</h2>
      <select
        aria-label="CRM fault"
        onChange={event => sendCommand(`/crm-fault/${event.target.value}`)}
      >
        {CRM_FAULTS.map(fault => (
          <option key={fault}>{fault}</option>
        ))}
      </select>
      <h2>At the desk: the sample parent's next booking</h2>
      {Object.entries(DESK_ACTION_LABELS).map(([action, label]) => (
        <button key={action} onClick={() => sendCommand(`/desk/${action}`)}>
          {label}
        </button>
      ))}
      <h2>Run a scheduled function</h2>
      {SCHEDULED_FUNCTIONS.map(({ name }) => (
        <button key={name} onClick={() => sendCommand(`/scheduled/${name}`)}>
          {name}
        </button>
      ))}
      <h2>Reminders on the phone</h2>
      <ul>
        {Object.entries(notifierState.reminders).map(([bookingId, { at, title, body }]) => (
          <li key={bookingId}>
            <code>{formatCenterDateTime(at)}</code> {title}: {body}
          </li>
        ))}
      </ul>
    </aside>
  );
}
