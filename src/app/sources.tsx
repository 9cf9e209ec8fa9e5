export { SourcesScreen as default } from "@/features/sources/sources-screen";
