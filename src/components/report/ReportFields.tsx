import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { AmountText } from "@/components/AmountText";
import { AppText } from "@/components/AppText";
import { ChipRow } from "@/components/ChipRow";
import { TextInputField } from "@/components/form/TextInputField";
import { RadioChips } from "@/components/RadioChips";
import type { EditorForm } from "@/hooks/use-editor-form";
import { useFormValue } from "@/hooks/use-form-field";
import { useFormatters } from "@/hooks/use-formatters";
import type { ReportFormValues } from "@/lib/fields/report-form";
import { formatCount, joinDetails } from "@/lib/format/text";
import { getPartCount, MAX_BOTTLES_PER_PART } from "@/lib/report/report-generation";
import { summarizeValuation } from "@/lib/report/valuation-summary";
import type { Bottle } from "@/lib/schemas/bottle";
import { spacing } from "@/styles/tokens";

import { UnvaluedNotice } from "./UnvaluedNotice";

type ReportFieldsProps = { form: EditorForm<ReportFormValues>; bottles: readonly Bottle[] };

export function ReportFields({ form, bottles }: ReportFieldsProps): ReactNode {
  const { formatMoney } = useFormatters();
  const currency = useFormValue(form, "currency") || undefined;
  const fullSummary = useMemo(() => summarizeValuation({ bottles }), [bottles]);
  const { valueTotals, unvaluedBottles } = useMemo(
    () => (currency ? summarizeValuation({ bottles, currency }) : fullSummary),
    [bottles, currency, fullSummary],
  );
  const currencyCodes = fullSummary.valueTotals.map((total) => total.currency);
  const partCount = getPartCount(bottles.length);

  return (
    <>
      {currencyCodes.length > 0 && (
        <View style={styles.totals}>
          <ChipRow>
            <RadioChips
              values={["", ...currencyCodes]}
              selectedValue={currency ?? ""}
              formatLabel={(code) => code || "All currencies"}
              onSelect={(code) => form.setValues({ currency: code })}
            />
          </ChipRow>
          {valueTotals.map((total) => (
            <View key={total.currency} accessible style={styles.total}>
              <AppText color="onSurfaceVariant">
                {joinDetails([total.currency, formatCount(total.bottleCount, "bottle")])}
              </AppText>
              <AmountText variant="title">{formatMoney(total)}</AmountText>
            </View>
          ))}
        </View>
      )}
      {unvaluedBottles.length > 0 && (
        <UnvaluedNotice key={currency} bottles={unvaluedBottles} currency={currency} />
      )}
      <TextInputField form={form} name="ownerName" label="Owner's name (optional)" isLastField />
      {partCount > 1 && (
        <AppText variant="secondary">
          This report comes as {partCount} PDFs of up to {MAX_BOTTLES_PER_PART} bottles each.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing.sm },
  total: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});
