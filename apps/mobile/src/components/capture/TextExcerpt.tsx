import { AppText } from "~/components/ui/AppText";
import { Card } from "~/components/ui/ListGroup";

const LINE_LIMIT = 5;

export function TextExcerpt({ text }: { text: string }) {
  return (
    <Card className="px-4 py-3.5">
      <AppText numberOfLines={LINE_LIMIT}>{text.trim()}</AppText>
    </Card>
  );
}
