export { MoreMenuScreen as default } from "@/components/more/MoreMenuScreen";
