<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Parchi printer simulator</title>
    <style>
      body {
        margin: 24px;
        background: #f1ebe3;
        color: #1c1917;
        font:
          15px/1.4 system-ui,
          sans-serif;
      }
      main {
        display: flex;
        flex-wrap: wrap;
        gap: 32px;
      }
      section {
        width: 430px;
        max-width: 100%;
      }
      h2 {
        margin: 0;
      }
      p,
      figcaption {
        margin: 4px 0;
        color: #57534e;
      }
      fieldset {
        display: grid;
        grid-template-columns: auto auto;
        gap: 4px;
        margin: 12px 0;
        border: 1px solid #d6d3d1;
        border-radius: 12px;
      }
      figure {
        margin: 16px 0;
      }
      img {
        zoom: 0.6;
        max-width: 100%;
        box-shadow: 0 2px 8px #0003;
      }
    </style>
  </head>
  <body>
    <h1>Printer simulator</h1>
    <main></main>
    <script type="module">
      const POLL_INTERVAL_MS = 500
      let renderedJson = ""

      function createElement(tagName, properties, ...children) {
        const element = Object.assign(document.createElement(tagName), properties)
        element.append(...children)
        return element
      }

      function renderFault(printer, [name, label]) {
        const checkbox = createElement("input", {
          type: "checkbox",
          checked: printer.faults[name],
          onchange: () =>
            fetch(`${printer.port}/faults/${name}`, {
              method: checkbox.checked ? "PUT" : "DELETE",
            }),
        })
        return createElement("label", {}, checkbox, ` ${label}`)
      }

      function renderTicket(printer, ticket) {
        const time = new Date(ticket.printedAt).toLocaleTimeString()
        return createElement(
          "figure",
          {},
          createElement("figcaption", {}, ticket.isComplete ? time : `${time} (incomplete)`),
          createElement("img", {
            src: `${printer.port}/tickets/${ticket.id}`,
            alt: ticket.lines.join("\n"),
          }),
        )
      }

      function renderPrinter(printer, faultLabels) {
        const clearTickets = () => fetch(`${printer.port}/tickets`, { method: "DELETE" })
        return createElement(
          "section",
          { ariaLabel: printer.name },
          createElement("h2", {}, printer.name),
          createElement("p", {}, `${printer.host}:${printer.port}, ${printer.columnCount} columns`),
          createElement(
            "fieldset",
            {},
            createElement("legend", {}, "Faults"),
            ...Object.entries(faultLabels).map((fault) => renderFault(printer, fault)),
          ),
          printer.tickets.length > 0
            ? createElement("button", { onclick: clearTickets }, "Clear tickets")
            : createElement("p", {}, "No tickets yet."),
          ...printer.tickets.map((ticket) => renderTicket(printer, ticket)),
        )
      }

      async function refreshPage() {
        const json = await (await fetch("state")).text()
        if (json === renderedJson) return
        renderedJson = json
        const { printers, faultLabels } = JSON.parse(json)
        const sections = printers.map((printer) => renderPrinter(printer, faultLabels))
        document.querySelector("main").replaceChildren(...sections)
      }

      setInterval(refreshPage, POLL_INTERVAL_MS)
      refreshPage()
    </script>
  </body>
</html>
