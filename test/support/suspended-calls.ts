import { advanceTime } from "./render-app";

/** Delays the next call of an asynchronous method until the returned function is called. */
export function suspendNextCall(service, methodName: string) {
  const method = service[methodName].bind(service);
  let resumeCall;
  const resumption = new Promise((resolve) => (resumeCall = resolve));
  jest
    .spyOn(service, methodName)
    .mockImplementationOnce((...args) => resumption.then(() => method(...args)));

  return async () => {
    resumeCall();
    await advanceTime();
  };
}
