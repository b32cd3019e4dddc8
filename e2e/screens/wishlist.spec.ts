import { testScreenState } from "../support/screen-state";

testScreenState("wishlist", { url: "/wishlist?sample=12", mainAction: /^Got it, Springbank/ });

testScreenState("wishlist-long-text", {
  url: "/wishlist?sample=extreme",
  mainAction: /^Got it, George/,
});

testScreenState("wishlist-empty", { url: "/wishlist?sample=0", mainAction: "Add to wishlist" });

testScreenState("wishlist-no-results", {
  url: "/wishlist?query=Brora&sample=12",
  mainAction: "Add it",
});

testScreenState("wishlist-editor", {
  url: "/wishlist/springbank-21?sample=12",
  prepare: (page) => page.getByLabel("Distillery").fill("Spring"),
  mainAction: "Save wish",
});
