/* global document, DOMParser, fetch, FormData, setInterval */

const REFRESH_INTERVAL_MS = 2000;

function describePriceChange({ lowestPrice }, { price }) {
  if (Number(lowestPrice) === Number(price)) return `The lowest price is now $${lowestPrice}.`;
  return `The price stays $${lowestPrice}: a drop of more than 70% is held for 24 hours.`;
}

const DESCRIBE_RESULT_BY_FORM = {
  price: describePriceChange,
  video: ({ title }) => `Published “${title}”.`,
  subscription: (_result, { email }) => `Pro has expired for ${email}.`,
};

async function submitForm(form) {
  const fields = Object.fromEntries(new FormData(form));
  const response = await fetch(form.action, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(fields),
  });
  const result = await response.json();
  if (!response.ok) throw new Error(result.message);
  return DESCRIBE_RESULT_BY_FORM[form.name](result, fields);
}

/** Replaces only what changed, so that typed and selected text stays. */
async function refreshLiveElements() {
  const response = await fetch("/console");
  if (!response.ok) return;
  const latestPage = new DOMParser().parseFromString(await response.text(), "text/html");
  for (const element of document.querySelectorAll("[data-live]")) {
    const latestElement = latestPage.getElementById(element.id);
    if (latestElement && !latestElement.isEqualNode(element)) {
      element.replaceChildren(...latestElement.childNodes);
    }
  }
}

document.addEventListener("submit", async (event) => {
  event.preventDefault();
  const { target: form, submitter: button } = event;
  const { status } = form.elements;
  button.disabled = true;
  status.value = "";
  status.classList.remove("failure");
  try {
    status.value = await submitForm(form);
  } catch (error) {
    status.value = error.message;
    status.classList.add("failure");
  } finally {
    button.disabled = false;
  }
});

setInterval(refreshLiveElements, REFRESH_INTERVAL_MS);
