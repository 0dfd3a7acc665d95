import { replaceEqualDeep } from "@tanstack/query-core"

import type { ById } from "@/store/server-records"

const inputsByView = new WeakMap<object, readonly unknown[]>()

/**
 * Returns `previousView` if it was built from the same `inputs`. Otherwise it builds the view and
 * keeps the identity of every part that is unchanged, so only the affected rows render again.
 */
export function deriveView<View extends object>(
  previousView: View | undefined,
  inputs: readonly unknown[],
  buildView: () => View,
): View {
  const previousInputs = previousView && inputsByView.get(previousView)
  const hasSameInputs =
    previousInputs?.length === inputs.length &&
    inputs.every((input, index) => input === previousInputs[index])
  if (previousView && hasSameInputs) return previousView

  const view = replaceEqualDeep(previousView, buildView())
  inputsByView.set(view, inputs)
  return view
}

/** Returns `previousViews` itself if `views` has exactly its members. */
export function collectViews<View>(previousViews: ById<View>, views: [string, View][]): ById<View> {
  const isUnchanged =
    views.every(([id, view]) => view === previousViews[id]) &&
    views.length === Object.keys(previousViews).length
  return isUnchanged ? previousViews : Object.fromEntries(views)
}
