import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/src/components/common/Button';
import { useAddToSendSet } from '@/src/components/sendSets/useAddToSendSet';

export function EntryButtons({ entryId }: { entryId: string }): ReactElement {
  const addToSendSet = useAddToSendSet();
  return (
    <>
      <Button grow label="Add to set" onPress={() => addToSendSet([entryId])} />
      <Button
        grow
        variant="primary"
        label="Send…"
        onPress={() => router.push({ pathname: '/review', params: { entryId } })}
      />
    </>
  );
}
