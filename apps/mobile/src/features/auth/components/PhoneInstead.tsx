import type { ReactElement } from 'react';
import { Button, Column, Divider, Row, Text } from '@/components';
import { useStack } from '@/navigation';
import { useDeployment } from '@/services';

const RULE = (
  <Column grow>
    <Divider />
  </Column>
);

/** Shown only where the deployment can send text messages. */
export function PhoneInstead(): ReactElement | null {
  const stack = useStack();
  if (!useDeployment().data?.offers.sms) return null;
  return (
    <>
      <Row gap={12}>
        {RULE}
        <Text variant="caption">or</Text>
        {RULE}
      </Row>
      <Button
        variant="secondary"
        icon="phone-portrait-outline"
        label="Use my phone number"
        onPress={() => stack.navigate('PhoneSignIn')}
      />
    </>
  );
}
