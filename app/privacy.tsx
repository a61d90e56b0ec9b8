import type { ReactElement } from 'react';
import { Page } from '@/components/layout/Page';
import { Scroll } from '@/components/layout/Scroll';
import { Card } from '@/components/ui/Card';
import { IconDisc, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

const SECTIONS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'call-outline',
    title: 'Contact details',
    text: "Your name and phone number sign you in, and let the store's team find your reservations and requests.",
  },
  {
    icon: 'chatbubbles-outline',
    title: 'What you write',
    text: "We keep your reservations, requests and messages. What you ask the assistant goes to the store's language model, without your name or number. A guest's chat is deleted after 90 days.",
  },
  {
    icon: 'location-outline',
    title: 'Location',
    text: "Only for staff, and only from clock-in to clock-out, with a pause on breaks. The checks stay on the phone; the store gets only the position at each clock entry. A shopper's location is never read.",
  },
  {
    icon: 'pulse-outline',
    title: 'Diagnostics',
    text: "If the app fails, Firebase Crashlytics may get the phone's model and the place in the code. A report holds no phone number, location or message.",
  },
  {
    icon: 'archive-outline',
    title: 'What is kept',
    text: "Deleting your account removes your profile, number, chat, requests and notices. Past reservations stay with no person attached. The team's time records, past shifts, stock changes and managers' replies stay, under their name.",
  },
];

export default function Privacy(): ReactElement {
  return (
    <Page back title="Privacy">
      <Scroll>
        {SECTIONS.map(({ icon, title, text }) => (
          <Card key={title}>
            <Row gap="md">
              <IconDisc name={icon} />
              <Text variant="heading" role="heading">
                {title}
              </Text>
            </Row>
            <Text variant="small" color="secondary">
              {text}
            </Text>
          </Card>
        ))}
      </Scroll>
    </Page>
  );
}
