import { Text } from "@/components/ui/text"

type SectionTitleProps = { title: string }

export function SectionTitle({ title }: SectionTitleProps) {
  return (
    <Text role="heading" className="px-1 font-semibold text-sm text-muted">
      {title}
    </Text>
  )
}
