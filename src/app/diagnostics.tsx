export { DiagnosticsScreen as default } from "@/components/diagnostics/DiagnosticsScreen";
