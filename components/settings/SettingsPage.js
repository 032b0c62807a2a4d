import { ScreenLayout } from "../ui/ScreenLayout";
import { StackHeader } from "../ui/StackHeader";
import { Typography } from "../ui/Typography";

/** A page that Settings opens: a `heading` and a `message` above `children`. */
export function SettingsPage({ title, heading, message, footer, children }) {
  return (
    <ScreenLayout header={<StackHeader title={title} />} footer={footer}>
      <Typography variant="prompt" role="heading" className="pt-1">
        {heading}
      </Typography>
      <Typography className="pb-1">{message}</Typography>
      {children}
    </ScreenLayout>
  );
}
