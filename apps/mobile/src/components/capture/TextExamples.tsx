import { AppText, TextSpan } from "~/components/ui/AppText";
import { ListGroup } from "~/components/ui/ListGroup";
import { Section } from "~/components/ui/SectionHeading";

const EXAMPLES = [
  { title: "Haircut", datePhrase: "tomorrow 4:30pm", suffix: "" },
  { title: "Piano", datePhrase: "every Wednesday 4pm", suffix: "" },
  { title: "Bake sale", datePhrase: "Saturday 10am", suffix: " at the library" },
];

export function TextExamples() {
  return (
    <Section title="Try something like">
      <ListGroup>
        {EXAMPLES.map(({ title, datePhrase, suffix }) => (
          <AppText key={title} variant="subtitle" tone="secondary" className="px-4 py-3">
            {title} <TextSpan tone="brand">{datePhrase}</TextSpan>
            {suffix}
          </AppText>
        ))}
      </ListGroup>
    </Section>
  );
}
