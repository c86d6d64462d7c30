import {
  ADJUSTER_ROLE_DETAILS,
  getChangeDirection,
  type Adjustment,
} from "@detent/domain/adjusters";
import {
  countQuestions,
  findSuspectedFault,
  listCandidateChanges,
  MAX_QUESTION_COUNT,
  type AdviceContext,
} from "@detent/domain/advice";
import { calculateBaseline, type BaselineContext } from "@detent/domain/baseline";
import { findCatalogDamper } from "@detent/domain/catalog";
import type { Adjuster, Component, SetupValue } from "@detent/domain/records";
import { getTargetSagPercent } from "@detent/domain/sag";
import { findSetupValue } from "@detent/domain/setup";

function describeAdjuster(adjuster: Adjuster, value: number | undefined) {
  const { name, role, unit, min, max, step, direction, positionLabels } = adjuster;
  const { title, effects } = ADJUSTER_ROLE_DETAILS[role];
  return {
    name,
    controls: title,
    unit,
    value,
    min,
    max,
    step,
    direction,
    higherValueMeans: effects[getChangeDirection(adjuster, min, min + step)],
    positionLabels: positionLabels ?? undefined,
  };
}

/** A component is named by its kind, so that no record id leaves the server. */
function describeComponent(component: Component, values: readonly SetupValue[]) {
  const { id, kind, brand, model, year, damper, travelMm, strokeMm, springType } = component;
  return {
    component: kind,
    brand,
    model,
    year,
    damper,
    travelMm,
    strokeMm,
    springType,
    damperBehavior: findCatalogDamper(component)?.behavior,
    adjusters: component.adjusters.map((adjuster) =>
      describeAdjuster(adjuster, findSetupValue(values, id, adjuster.name)),
    ),
  };
}

function describeAdjustment({ component, adjuster, from, to }: Adjustment) {
  return { component: component.kind, adjuster: adjuster.name, from, to };
}

export function buildTuneData(context: AdviceContext, rejectionReason: string | undefined) {
  const { riderWeightKg, style, bike, components, messages } = context;
  return {
    riderWeightKg,
    style,
    bike,
    components: components.map((component) => ({
      ...describeComponent(component, context.currentValues),
      targetSagPercent: getTargetSagPercent(component.kind, style),
      measuredSagPercent: context.measuredSag.find(
        ({ componentId }) => componentId === component.id,
      )?.sagPercent,
    })),
    recentSetups: context.recentSetups.map(({ adjustments, ...setup }) => ({
      ...setup,
      changes: adjustments.map(describeAdjustment),
    })),
    recentRideFeedback: context.recentRideFeedback,
    doNotRepeat: context.blockedChanges.map(describeAdjustment),
    suspectedFault: findSuspectedFault(context),
    rankedCandidates: listCandidateChanges(context).map(({ componentId, ...change }) => ({
      component: components.find(({ id }) => id === componentId)?.kind,
      ...change,
    })),
    selectedEnd: context.end,
    conversation: messages.map(({ role, text }) => ({ role, text })),
    remainingQuestionCount: MAX_QUESTION_COUNT - countQuestions(messages),
    rejectionReason,
  };
}

export function buildBaselineData(context: BaselineContext) {
  const { riderWeightKg, style, terrain, components } = context;
  const baselines = calculateBaseline(context);
  return {
    riderWeightKg,
    style,
    terrain,
    components: components.map((component) => {
      const baseline = baselines.find(({ componentId }) => componentId === component.id);
      return {
        ...describeComponent(component, baseline?.values ?? []),
        targetSagPercent: baseline?.sagPercent,
        springBasis: baseline?.basis.kind,
      };
    }),
  };
}
