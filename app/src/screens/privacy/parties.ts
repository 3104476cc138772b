import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building-2';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Leaf from 'lucide-react-native/icons/leaf';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import type { ColorName } from '@/components/theme/colors';

import type { Visibility } from './components/VisibilityGrid';

export type PartyId = 'employer' | 'lab' | 'professionals' | 'dayleaf';

interface Statement {
  title: string;
  detail: string;
}

export interface PartySection {
  title: string;
  kind: 'visible' | 'never' | 'note';
  statements: Statement[];
}

/** Someone who might see a member's data. docs/privacy.md names the test for each statement. */
export interface Party {
  title: string;
  summary: string;
  icon: LucideIcon;
  color: ColorName;
  headline: string;
  message: string;
  visibility: Visibility;
  sections: PartySection[];
}

const LOGGED_RECORDS: Statement = {
  title: 'Anything you log',
  detail: 'Moods, journal, routes, sleep and all the rest',
};

export const PARTIES: Record<PartyId, Party> = {
  employer: {
    title: 'Your employer',
    summary: 'We tell them nothing about you',
    icon: Building,
    color: 'accent',
    headline: 'Nothing about you',
    message: 'An employer can pay for Dayleaf, but has no login and gets no report on any person.',
    visibility: {},
    sections: [
      {
        title: 'They can see',
        kind: 'visible',
        statements: [
          {
            title: 'Roughly how many people joined',
            detail: 'One number, rounded down to the nearest 5, and hidden below 10',
          },
        ],
      },
      {
        title: 'We never tell them',
        kind: 'never',
        statements: [
          { title: 'Whether you joined', detail: 'No names and no e-mail addresses' },
          { title: 'When you use Dayleaf', detail: 'No activity, and no last-seen date' },
          { title: 'Anything you log', detail: 'Not even as a team average' },
        ],
      },
      {
        title: 'Good to know',
        kind: 'note',
        statements: [
          {
            title: 'A work mailbox is theirs',
            detail:
              'They could see sign-in e-mails sent there, and so learn that you use Dayleaf. A personal address avoids that.',
          },
          { title: 'If you leave, you keep everything', detail: 'Your account is yours.' },
        ],
      },
    ],
  },
  lab: {
    title: 'The lab',
    summary: 'Only tests booked with them',
    icon: FlaskConical,
    color: 'calm',
    headline: 'Only tests booked with them',
    message: "Without a booking, the lab doesn't know that you use Dayleaf.",
    visibility: { name: 'On a booking', 'lab-tests': 'And their results' },
    sections: [
      {
        title: 'With a booking, paid or not, they can see',
        kind: 'visible',
        statements: [
          { title: 'The visit', detail: 'Its time, and the name, address and phone number on it' },
          { title: 'The tests', detail: 'And their results, because the lab writes the report' },
          {
            title: 'The payment',
            detail: 'Its amount, reference and any refund, but no card details',
          },
          {
            title: 'Your changes',
            detail: 'How often you moved it, and when and why you cancelled',
          },
        ],
      },
      {
        title: "They can't see",
        kind: 'never',
        statements: [
          LOGGED_RECORDS,
          { title: 'Your account', detail: 'Your e-mail address, birth year or employer' },
          {
            title: 'What you browse or write',
            detail: 'Your searches, and a note on a cancellation',
          },
        ],
      },
      {
        title: 'Good to know',
        kind: 'note',
        statements: [
          {
            title: 'You can check',
            detail: 'If staff ever open or change something of yours, Access history shows it.',
          },
          {
            title: 'The payment provider',
            detail: 'We send it the amount and no test names. It sees what you enter on its page.',
          },
          {
            title: 'The lab keeps its own records',
            detail: "Deleting your account here doesn't remove the lab's copy of your results.",
          },
        ],
      },
    ],
  },
  professionals: {
    title: 'Professionals',
    summary: 'Only what you send them',
    icon: Stethoscope,
    color: 'sleep',
    headline: 'Only what you send them',
    message: "Until you start a conversation, a professional doesn't know that you use Dayleaf.",
    visibility: { name: 'If you write', messages: 'Sent to them' },
    sections: [
      {
        title: 'The one you write to can see',
        kind: 'visible',
        statements: [
          { title: 'Your name', detail: 'As it was when the conversation started' },
          { title: 'That conversation', detail: 'Its messages, also after it is closed' },
          {
            title: 'Summaries you share',
            detail: 'Only the figures you previewed, until you withdraw them',
          },
        ],
      },
      {
        title: "They can't see",
        kind: 'never',
        statements: [
          LOGGED_RECORDS,
          { title: 'Your account', detail: 'Your e-mail address, birth year or employer' },
          { title: 'Your other care', detail: 'Lab tests, or conversations with anyone else' },
        ],
      },
      {
        title: 'Good to know',
        kind: 'note',
        statements: [
          {
            title: 'You can check',
            detail:
              'Access history shows when they open or close a conversation. New messages reach their inbox, which previews the last one, without an entry there.',
          },
          {
            title: "Withdrawing can't undo reading",
            detail: 'It deletes a summary, but they may remember or have noted what it said.',
          },
        ],
      },
    ],
  },
  dayleaf: {
    title: 'Dayleaf',
    summary: 'Our server can decrypt your records',
    icon: Leaf,
    color: 'mood',
    headline: 'Our server can decrypt your records',
    message:
      'That is how they reach a new phone and your export. They are not end-to-end encrypted.',
    visibility: {
      name: 'On our server',
      logs: 'On our server',
      'lab-tests': 'On our server',
      messages: 'On our server',
    },
    sections: [
      {
        title: 'We hold',
        kind: 'visible',
        statements: [
          {
            title: 'Your words and routes',
            detail: 'Stored encrypted, with a key for your account that our server keeps',
          },
          {
            title: 'Scores, measurements and times',
            detail: 'Stored without that extra encryption',
          },
          {
            title: 'Account details',
            detail: 'Your e-mail address, any employer and the models of your phones',
          },
        ],
      },
      {
        title: 'Your records are never',
        kind: 'never',
        statements: [
          { title: 'Sold', detail: 'Not to anyone, in any form' },
          { title: 'Used for advertising', detail: 'The app has no ads and no ad trackers' },
          { title: 'Put in logs or crash reports', detail: 'Those hold only technical details' },
        ],
      },
      {
        title: 'Good to know',
        kind: 'note',
        statements: [
          {
            title: 'The people who run the server',
            detail:
              'Someone with direct access to it and its keys could read records, and Access history would not show that.',
          },
        ],
      },
    ],
  },
};
