import { useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { Typography } from "../ui/Typography";

const FADE_DURATION_MS = 450;

function FadeInView({ children }) {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: FADE_DURATION_MS })), [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[{ gap: 8 }, animatedStyle]}>{children}</Animated.View>;
}

/** A centred heading and message that fade in when `title` changes. */
export function GuidanceText({ title, message, titleVariant = "prompt", className = "" }) {
  return (
    <View className={`px-2 ${className}`}>
      <FadeInView key={title}>
        <Typography variant={titleVariant} role="heading" className="text-center">
          {title}
        </Typography>
        <Typography className="text-center">{message}</Typography>
      </FadeInView>
    </View>
  );
}
