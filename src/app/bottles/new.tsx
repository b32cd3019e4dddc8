export { AddBottleScreen as default } from "@/components/bottle-form/AddBottleScreen";
