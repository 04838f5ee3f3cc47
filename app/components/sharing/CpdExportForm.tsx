import { yupResolver } from "@hookform/resolvers/yup"
import { useMutation } from "@tanstack/react-query"
import { subMonths } from "date-fns/subMonths"
import Clock from "lucide-react-native/icons/clock"
import Share from "lucide-react-native/icons/share"
import { useState } from "react"
import { useForm, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { getErrorMessage } from "@/i18n/errorMessages"
import { useMe } from "@/queries/me"
import { useServices } from "@/services/ServicesProvider"
import {
  buildCpdLog,
  type CpdEntry,
  type DateRange,
  getCpdLogFileName,
} from "@/services/sharing/cpdLog"
import { spacing, useFontScale } from "@/theme"
import { formatNumber } from "@/utils/formatNumber"

import { Banner } from "../Banner"
import { Button } from "../Button"
import { FormTextField } from "../FormTextField"
import { type QuerySnapshot, QueryState } from "../QueryState"
import { SegmentedControl } from "../SegmentedControl"
import { Skeleton } from "../Skeleton"
import { Text } from "../Text"
import { CheckboxRow } from "./CheckboxRow"
import { dateRangeSchema, formatDateRange, parseDateRange } from "./dateRangeForm"
import { useCpdEntries } from "./useCpdEntries"

const PRESETS = ["month", "quarter", "year", "all"] as const
const MIN_DATE_FIELD_WIDTH = 125
const FIELD_NAMES = ["from", "to"] as const
const monthCountsByPreset = { month: 1, quarter: 3, year: 12 }

/** Chooses a date range and shares its sessions as CSV. It is laid out as the content of a Sheet. */
export function CpdExportForm() {
  return (
    <QueryState query={useMe()} skeleton={<Skeleton height={320} />}>
      {(user) => <ExportFields accountCreatedAt={new Date(user.createdAt)} />}
    </QueryState>
  )
}

function ExportFields({ accountCreatedAt }: { accountCreatedAt: Date }) {
  const { t } = useTranslation()
  const { sharing } = useServices()
  const fontScale = useFontScale()
  const [now] = useState(() => new Date())
  const [includesReflections, setIncludesReflections] = useState(true)

  function getPresetValues(preset: (typeof PRESETS)[number]) {
    const start = preset === "all" ? accountCreatedAt : subMonths(now, monthCountsByPreset[preset])
    return formatDateRange({ start, end: now })
  }

  const { control, reset, handleSubmit } = useForm({
    resolver: yupResolver(dateRangeSchema),
    defaultValues: getPresetValues("all"),
    mode: "onTouched",
  })
  const [from, to] = useWatch({ control, name: FIELD_NAMES })
  const range = parseDateRange({ from, to })
  const entries = useCpdEntries(range)
  const selectedPreset = PRESETS.find((preset) => {
    const presetValues = getPresetValues(preset)
    return presetValues.from === from && presetValues.to === to
  })

  const shareCsv = useMutation({
    mutationFn: (log: { range: DateRange; entries: CpdEntry[] }) =>
      sharing.shareCsv(
        getCpdLogFileName(log.range),
        buildCpdLog(log.entries, { includesReflections }),
      ),
  })
  const submitForm = handleSubmit(() => {
    if (range && entries.data) shareCsv.mutate({ range, entries: entries.data })
  })

  return (
    <>
      <Text color="textSecondary">{t("sharing.cpd.introduction")}</Text>
      <SegmentedControl
        options={PRESETS.map((value) => ({ value, label: t(`sharing.cpd.preset.${value}`) }))}
        selectedValue={selectedPreset}
        onSelect={(preset) => reset(getPresetValues(preset))}
      />
      <View style={styles.dateFields}>
        {FIELD_NAMES.map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`sharing.cpd.${name}`)}
            placeholder={t("sharing.cpd.datePlaceholder")}
            keyboardType="numbers-and-punctuation"
            returnKeyType="done"
            autoCorrect={false}
            containerStyle={[styles.dateField, { flexBasis: MIN_DATE_FIELD_WIDTH * fontScale }]}
          />
        ))}
      </View>
      <CheckboxRow
        label={t("sharing.cpd.includeReflections")}
        isChecked={includesReflections}
        onChange={setIncludesReflections}
      />
      {range && <EntriesBanner entries={entries} />}
      {shareCsv.isError && <Banner tone="error" message={t("sharing.failed")} />}
      <Button
        label={t("sharing.cpd.share")}
        icon={Share}
        disabled={!!range && !entries.data?.length}
        isLoading={shareCsv.isPending}
        onPress={() => void submitForm()}
      />
    </>
  )
}

function EntriesBanner({ entries }: { entries: QuerySnapshot<CpdEntry[]> }) {
  const { t } = useTranslation()
  const { data, error, isPaused, refetch } = entries
  if (data?.length === 0) return <Banner message={t("sharing.cpd.noSessions")} />
  if (data) {
    const minutes = data.reduce((sum, { session }) => sum + session.minutesBilled, 0)
    const message = t("sharing.cpd.total", { count: data.length, minutes: formatNumber(minutes) })
    return <Banner tone="accent" icon={Clock} message={message} />
  }
  if (isPaused) return <Banner tone="warning" message={t("sharing.cpd.offline")} />
  if (!error) return <Banner icon={Clock} message={t("sharing.cpd.loading")} />
  const retryAction = { label: t("common.retry"), onPress: () => void refetch() }
  return <Banner tone="error" message={getErrorMessage(error)} action={retryAction} />
}

const styles = StyleSheet.create({
  dateFields: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  dateField: { flexGrow: 1 },
})
