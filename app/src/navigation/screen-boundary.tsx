import { type ReactNode, Suspense } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { Platform } from "react-native";

import { CardSkeletons } from "@/components/screens/card-skeletons";
import { LoadFailed } from "@/components/screens/states";

/** Covers a screen while its script loads, and keeps one that fails from taking the whole app with it. */
export const ScreenBoundary = ({ children }: { children: ReactNode }) => (
  <ErrorBoundary
    fallbackRender={({ error, resetErrorBoundary }) => (
      // React remembers a script that failed to load until the page is loaded again.
      <LoadFailed error={error} onRetry={Platform.OS === "web" ? () => window.location.reload() : resetErrorBoundary} />
    )}
  >
    <Suspense fallback={<CardSkeletons />}>{children}</Suspense>
  </ErrorBoundary>
);
