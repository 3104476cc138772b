import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { useDoubleTapGuard } from '@/components/DoubleTapGuard';
import { Text } from '@/components/Text';

interface RunQuestionProps {
  title: string;
  message: string;
  answers: ButtonProps[];
}

/** Asks in the panel itself, so that the route stays in view. */
export function RunQuestion({ title, message, answers }: RunQuestionProps) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  useDoubleTapGuard(title);
  return (
    <>
      <View className="gap-0.5">
        <Text variant="section" role="heading">
          {title}
        </Text>
        <Text className="text-muted">{message}</Text>
      </View>
      <View className="gap-2">
        {answers.map((answer) => (
          <Button key={answer.label} {...answer} />
        ))}
      </View>
    </>
  );
}
