import Building from "lucide-react-native/icons/building";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect, useEffectEvent, useState } from "react";

import { getErrorMessage } from "~/api/api-error";
import {
  completeOAuthFlow,
  isOutcomeReported,
  type OAuthOutcome,
  type OAuthRedirect,
} from "~/auth/oauth-flow";
import { AdminConsentButton } from "~/components/calendars/AdminConsentSheet";
import { ActionButton } from "~/components/ui/ActionButton";
import { RingTile } from "~/components/ui/DottedRings";
import { ScreenFrame } from "~/components/ui/ScreenFrame";
import { Spinner } from "~/components/ui/Spinner";
import { StateMessage } from "~/components/ui/StateMessage";
import { useDeviceServices } from "~/device/DeviceServicesContext";
import { useGoBack } from "~/hooks/useGoBack";

type Result = OAuthOutcome | { status: "failed"; error: unknown };

/** Android delivers the redirect as a deep link, possibly to an app that has been restarted. */
export function OAuthRedirectScreen({ state, code, error }: OAuthRedirect) {
  const services = useDeviceServices();
  const goBack = useGoBack();
  const [result, setResult] = useState<Result>();

  useEffect(() => {
    completeOAuthFlow(services, { state, code, error }).then(setResult, (failure: unknown) =>
      setResult({ status: "failed", error: failure }),
    );
  }, [services, state, code, error]);

  const hasProblem = result?.status === "failed" || result?.status === "adminConsentRequired";
  const unreportedProblem = hasProblem && !isOutcomeReported(state) ? result : undefined;
  const closeScreen = useEffectEvent(goBack);
  useEffect(() => {
    if (result && !unreportedProblem) closeScreen();
  }, [result, unreportedProblem]);

  if (!unreportedProblem) {
    return (
      <ScreenFrame>
        <StateMessage
          title="Finishing up"
          graphic={
            <RingTile>
              <Spinner size={36} />
            </RingTile>
          }
        />
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame footer={<ActionButton label="Back to Daycatch" onPress={goBack} />}>
      {unreportedProblem.status === "failed" ? (
        <StateMessage
          icon={CircleAlert}
          tone="danger"
          title="Couldn’t finish signing in"
          message={getErrorMessage(unreportedProblem.error)}
        />
      ) : (
        <StateMessage
          icon={Building}
          tone="warning"
          title="Your IT team has to approve Daycatch"
          message="It’s a one-time step for work and school accounts."
        >
          <AdminConsentButton adminConsentUrl={unreportedProblem.adminConsentUrl} />
        </StateMessage>
      )}
    </ScreenFrame>
  );
}
